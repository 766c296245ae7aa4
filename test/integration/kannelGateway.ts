import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { SMS_PASSWORD } from '../../dev/settings';
import { startProcess } from '../../dev/stack/childProcess';
import { getStatePath } from '../../dev/stack/emulators';
import { LOOPBACK } from '../../dev/stack/httpServer';

const FAKESMSC_PATH = '/usr/lib/kannel/test/fakesmsc';

function createConfig({ admin, smsbox, smsc, sendsms }) {
  return `group = core
admin-port = ${admin}
admin-interface = ${LOOPBACK}
admin-password = unused
smsbox-port = ${smsbox}
smsbox-interface = ${LOOPBACK}

group = smsc
smsc = fake
smsc-id = fake
port = ${smsc}
our-host = ${LOOPBACK}
connect-allow-ip = ${LOOPBACK}
denied-prefix = +44

group = smsbox
bearerbox-host = ${LOOPBACK}
sendsms-port = ${sendsms}
sendsms-interface = ${LOOPBACK}

group = sendsms-user
username = local
password = ${SMS_PASSWORD}
`;
}

/** Starts Debian's Kannel on loopback, on its defaults. No operator is linked until `connectOperator`. */
export async function startKannel(basePort: number) {
  const ports = { admin: basePort, smsbox: basePort + 1, smsc: basePort + 2, sendsms: basePort + 3 };
  const configFile = getStatePath(basePort, 'kannel.conf');
  writeFileSync(configFile, createConfig(ports));
  const processes = [];
  async function startProgram(program, programArguments, readyPattern) {
    const logFile = getStatePath(basePort, `${path.basename(program)}.log`);
    processes.unshift(
      await startProcess(program, programArguments, {
        environment: {},
        logFile,
        readyPattern,
        stopTimeoutMs: 2000,
      }),
    );
    return processes[0];
  }
  await startProgram('/usr/sbin/bearerbox', [configFile], /Start-up done/);
  await startProgram('/usr/sbin/smsbox', [configFile], /Connected to bearerbox/);
  return {
    url: `http://${LOOPBACK}:${ports.sendsms}`,
    /** The returned process logs each message as a phone would get it. */
    connectOperator: () =>
      startProgram(
        FAKESMSC_PATH,
        ['-H', LOOPBACK, '-r', String(ports.smsc), '-m', '0', '1 2 text x'],
        /fakesmsc starting/,
      ),
    stop: () => Promise.all(processes.map((child) => child.stop())),
  };
}
