import { APP_ENTRIES, exportWebBuild } from './builds.js';

export default async function exportWebBuilds() {
    if (process.env.REUSE_BUILDS) {
        return;
    }
    for (const appEntry of APP_ENTRIES) {
        console.log(`Exporting the ${appEntry} web build`);
        await exportWebBuild(appEntry);
    }
}
