export * from './accountWording';
export * from './IncidentRow';
export * from './wording';
