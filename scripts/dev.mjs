// The demo, restarted on each change to the server, beside Expo's development server.
import { build, run } from './workspace.mjs';

build('@farm/api');
run('turbo', 'run', 'generate', '--output-logs=errors-only');
process.env.EXPO_PUBLIC_SERVER_URL = `https://127.0.0.1:${process.env.PORT ?? 8443}`;
process.env.WEB_ORIGINS = 'http://localhost:8081';
run('pnpm', '--parallel', '--filter=@farm/api', '--filter=@farm/mobile', 'run', '/^dev/');
