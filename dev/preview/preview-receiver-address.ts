/** Where `npm run dev` starts the stand-in receiver. */
export const PREVIEW_RECEIVER_ADDRESS = { host: '127.0.0.1', webPort: 8080, streamPort: 8001 };
