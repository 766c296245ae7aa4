// Stops Google's client libraries from probing the cloud metadata address. Import this first.
process.env.METADATA_SERVER_DETECTION = 'none';
