export const DEV_PROJECT_ID = 'demo-shola-pass';
export const DEFAULT_BASE_PORT = 8080;
export const PORT_RANGE_SIZE = 20;

// This key pair is public. Never use it in a deployment.
export const DEV_SIGNING_KEY = 'V7fhlTCoeMFoB4-uCirq3-608Q5cnfuA4BO-NWkNOj4';
export const DEV_PUBLIC_KEY = 'MmGHciVjZIWa7-d-ETOY44-OdXgNO98FmDD0EKhmoSI';

export const SAMPLE_CONTACTS = {
  trekker: 'asha@example.com',
  gate: 'gate@example.com',
  admin: 'admin@example.com',
};

/** A stack uses consecutive ports from `basePort`, a multiple of PORT_RANGE_SIZE, so several can run. */
export function getPorts(basePort: number) {
  return {
    web: basePort,
    metro: basePort + 1,
    auth: basePort + 2,
    firestore: basePort + 3,
    functions: basePort + 4,
    fakes: basePort + 5,
    smtp: basePort + 6,
    hub: basePort + 7,
    logging: basePort + 8,
    firestoreWebsocket: basePort + 9,
    eventarc: basePort + 10,
    tasks: basePort + 11,
  };
}
