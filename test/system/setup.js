import { onTestFinished } from 'vitest';
import { createDeployment } from '../support/deployment.js';
import { createOrganization } from '../support/people.js';

/** Runs the production entry point as its own process until the test ends. */
export async function startDeployment() {
    const deployment = await createDeployment({ LOG_LEVEL: 'trace' });
    onTestFinished(deployment.destroy);
    await deployment.startProcess();
    return { deployment, organization: await createOrganization(deployment) };
}
