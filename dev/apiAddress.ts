// The defaults of `API_HOST` and `API_PORT` in server/dev/services.py.
export const DEFAULT_API_HOST = '127.0.0.1';
export const DEFAULT_API_PORT = 8000;
