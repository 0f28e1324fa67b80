/** The server's SMTP port, its inbox and the preview take the next three. */
export const API_PORT = Number(process.env.E2E_PORT ?? 4100)
export const PREVIEW_PORT = API_PORT + 3

export const API_URL = `http://127.0.0.1:${API_PORT}`
export const INBOX_URL = `http://127.0.0.1:${API_PORT + 2}`
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`
