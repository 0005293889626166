export * from './helpRegions';
export * from './mentionsCrisis';
export * from './phoneNumber';
export * from './safetyPlan';
export * from './suggestFirstAidNeed';
