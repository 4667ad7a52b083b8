// The prefix tells the Firebase CLI that no real project stands behind it.
export const PROJECT_ID = 'demo-swathline';

export const FUNCTIONS_PATH = `/${PROJECT_ID}/us-central1`;
