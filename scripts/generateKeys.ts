import { generateKeyPairSync, randomBytes } from 'node:crypto';

const { d: signingKey, x: publicKey } = generateKeyPairSync('ed25519').privateKey.export({ format: 'jwk' });

console.log(`# Secrets of the functions
TICKET_SIGNING_KEY=${signingKey}
SIGN_IN_CODE_SECRET=${randomBytes(32).toString('base64url')}

# Setting of the app
EXPO_PUBLIC_TICKET_PUBLIC_KEYS=${publicKey}`);
