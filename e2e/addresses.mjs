// These differ from the ports of `npm run dev`, so the tests can run beside it.
export const API_URL = 'http://127.0.0.1:18080';
export const PREVIEW_URL = 'http://localhost:18081';
