/** A 32-byte key in canonical unpadded base64url. */
export const KEY_PATTERN = /^[\w-]{42}[AEIMQUYcgkosw048]$/;
