/** Placeholder values for the variables that app.config.ts requires. */
export const BUILD_ENVIRONMENT = {
  FIREBASE_API_KEY: 'release-test-api-key',
  FIREBASE_PROJECT_ID: 'release-test-project',
  FIREBASE_APP_ID: 'release-test-app-id',
};
