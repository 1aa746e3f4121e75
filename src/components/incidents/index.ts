export * from './IncidentRow';
export * from './wording';
