import {openAsBlob} from 'node:fs';
import {setImmediate} from 'node:timers/promises';

import {createRuntime} from '@init/create_runtime';

import {createFakeServices} from '../fake_services';

const KILLED = Symbol('killed');

async function uploadMultipart({url, headers, fields, files, signal}) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    for (const file of files) {
        body.append(file.fieldName, await openAsBlob(file.uri, {type: file.mimeType}));
    }
    const response = await fetch(url, {method: 'POST', headers, body, signal});
    return {status: response.status, bodyText: await response.text()};
}

/** Returns `service` with `checkpoint` awaited before and after each call of the methods `names`. */
function addCheckpoints(service, names, checkpoint) {
    const wrapMethod = (name) => async (...parameters) => {
        await checkpoint();
        return service[name](...parameters).finally(checkpoint);
    };
    return {...service, ...Object.fromEntries(names.map((name) => [name, wrapMethod(name)]))};
}

/** One app process. Once `shouldKill` returns true, none of its writes or requests starts or returns again. */
function createAppProcess(services, shouldKill) {
    let isKilled = false;
    let reportKill;
    const kill = new Promise((resolve) => {
        reportKill = resolve;
    });

    async function passCheckpoint() {
        await setImmediate();
        if (!isKilled && shouldKill()) {
            isKilled = true;
            runtime.stop();
            reportKill(KILLED);
        }
        if (isKilled) {
            await new Promise(() => undefined);
        }
    }

    const runtime = createRuntime({
        ...addCheckpoints(services, ['fetch', 'uploadMultipart'], passCheckpoint),
        storage: addCheckpoints(services.storage, ['setItem', 'removeItem'], passCheckpoint),
        files: addCheckpoints(services.files, ['deleteFile'], passCheckpoint),
    });
    return {runtime, kill};
}

/** The app's real client, store and outbox on in-memory storage, which is all that survives a kill. */
export function createPhone(apiUrl, random) {
    const services = createFakeServices({fetch, uploadMultipart}, {apiUrl});
    const startProcess = () => createAppProcess(services, () => random() < phone.killRate);
    let appProcess = startProcess();

    const phone = {
        services,

        /** The probability of a kill at each checkpoint. */
        killRate: 0,
        killCount: 0,

        /** Calls `interact` with the store. If the app is killed meanwhile, starts it and calls `interact` again. */
        async useApp(interact) {
            const {runtime, kill} = appProcess;
            const isKilled = await Promise.race([kill, runtime.start()]) === KILLED;
            const result = isKilled ? KILLED : await Promise.race([kill, interact(runtime.store)]);
            if (result !== KILLED) {
                return result;
            }
            phone.killCount++;
            appProcess = startProcess();
            return phone.useApp(interact);
        },
    };
    return phone;
}
