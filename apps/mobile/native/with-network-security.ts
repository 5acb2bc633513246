import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const RULES = 'network_security_config';
const CERTIFICATE = 'dev_server';

/** Gradle builds a release without these folders, so nothing in them can reach one. */
const DEVELOPMENT_SOURCES = ['debug', 'debugOptimized'];

function rules(allowsCleartext: boolean, trusted: string[]): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsCleartext}">
    <trust-anchors>
${trusted.map((source) => `      <certificates src="${source}" />`).join('\n')}
    </trust-anchors>
  </base-config>
</network-security-config>
`;
}

function write(file: string, content: string | Buffer): void {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}

function writeRules(sources: string, devCertificate: string | undefined): void {
  write(join(sources, `main/res/xml/${RULES}.xml`), rules(false, ['system']));
  for (const name of DEVELOPMENT_SOURCES) {
    const copy = join(sources, name, `res/raw/${CERTIFICATE}.pem`);
    if (devCertificate) write(copy, readFileSync(devCertificate));
    else rmSync(copy, { force: true });
    // Metro serves the JavaScript of a development build over plain HTTP.
    const trusted = devCertificate ? ['system', `@raw/${CERTIFICATE}`] : ['system'];
    write(join(sources, name, `res/xml/${RULES}.xml`), rules(true, trusted));
  }
}

/** A release speaks only TLS and trusts only the system. A development build can trust one more. */
export function withNetworkSecurity(config: ExpoConfig, devCertificate?: string): ExpoConfig {
  const declared = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RULES}`;
    return mod;
  });
  return withDangerousMod(declared, [
    'android',
    (mod) => {
      writeRules(join(mod.modRequest.platformProjectRoot, 'app/src'), devCertificate);
      return mod;
    },
  ]);
}
