import {once} from 'node:events';
import {createServer, request as createRequest} from 'node:http';
import {pipeline} from 'node:stream/promises';

/**
 * A loopback proxy to `server` that closes `dropRate` of its connections:
 * half before the server receives the request, and half after the server has answered.
 */
export async function startLossyProxy(server, random) {
    const proxy = {url: '', dropRate: 0, requestCount: 0, droppedRequestCount: 0, droppedResponseCount: 0};

    async function forwardRequest(request, response) {
        const draw = random();
        proxy.requestCount++;
        if (draw < proxy.dropRate / 2) {
            proxy.droppedRequestCount++;
            response.destroy();
            return;
        }

        const {method, headers} = request;
        const upstreamRequest = createRequest(server.url + request.url, {method, headers});
        const [[upstreamResponse]] = await Promise.all([
            once(upstreamRequest, 'response'),
            pipeline(request, upstreamRequest),
        ]);
        if (draw < proxy.dropRate) {
            proxy.droppedResponseCount++;
            upstreamResponse.resume();
            response.destroy();
            return;
        }
        await pipeline(upstreamResponse, response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers));
    }

    const listener = createServer((request, response) => {
        forwardRequest(request, response).catch(() => response.destroy());
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    proxy.url = `http://127.0.0.1:${listener.address().port}`;
    return proxy;
}
