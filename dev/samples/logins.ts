export interface TestLogin {
  email: string;
  label: string;
}

export const EMPTY_LOGIN: TestLogin = { email: 'empty@example.com', label: 'Empty account' };
export const SAMPLE_LOGIN: TestLogin = { email: 'sample@example.com', label: 'Sample data' };
export const TEST_LOGINS = [EMPTY_LOGIN, SAMPLE_LOGIN];
