import {verifySignIn} from '@actions/remote/session';
import {createRuntime} from '@init/create_runtime';

import {buildSession, buildUser} from './factories';
import {createFakeServer} from './fake_server';
import {createFakeServices} from './fake_services';

const runtimes = [];
const servers = [];

afterEach(() => {
    runtimes.splice(0).forEach((runtime) => runtime.stop());
    servers.splice(0).forEach((server) => server.closeConnections());
});

/** Starts the real client, store and managers. A second call with the same services simulates an app restart. */
export async function startRuntime(services) {
    const runtime = createRuntime(services);
    runtimes.push(runtime);
    await runtime.start();
    return runtime;
}

/** Starts a runtime on fake services and a fake server, signed in as `user` unless that is null. */
export async function createTestRuntime({routes = {}, user = buildUser(), services: serviceOverrides = {}} = {}) {
    const server = createFakeServer({'POST /auth/verify': buildSession(user ?? undefined), ...routes});
    servers.push(server);
    const services = createFakeServices(server, serviceOverrides);
    const runtime = await startRuntime(services);
    if (user) {
        await runtime.store.dispatch(verifySignIn({host: user.envHost, email: user.email, code: '123456'}));
    }
    return {server, services, runtime, store: runtime.store};
}
