export * from './accountWording';
export * from './DiaryRow';
export * from './wording';
