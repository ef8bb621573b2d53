/** A route result that is sent as an error response. */
export class ErrorReply {
    status;
    body;

    constructor(status, code, details) {
        Object.assign(this, {status, body: {code, message: code, details}});
    }
}

function findRouteKey(routes, method, path) {
    const matchesRequest = (key) => new RegExp(`^${key.replace(/:\w+/g, '[^/]+')}$`).test(`${method} ${path}`);
    return Object.keys(routes).find(matchesRequest);
}

/**
 * Answers the client's requests from `routes`, whose keys look like `GET /documents/:id`.
 * A value is a response body, an ErrorReply, or a function from the request to either.
 * A function can also return a `Response`, for a body that is not JSON.
 * A missing route, like a function that throws, is a network failure.
 */
export function createFakeServer(routes = {}) {
    const requests = [];
    const rejectFunctions = [];

    function waitForReply(route, request) {
        return new Promise((resolve, reject) => {
            rejectFunctions.push(reject);
            Promise.resolve(typeof route === 'function' ? route(request) : route).then(resolve, reject);
        });
    }

    async function handleRequest(method, url, details) {
        const {origin, pathname: path, searchParams} = new URL(url);
        const routeKey = findRouteKey(routes, method, path);
        if (!routeKey) {
            throw new Error(`no route matches ${method} ${path}`);
        }
        const request = {routeKey, origin, path, searchParams, query: Object.fromEntries(searchParams), ...details};
        requests.push(request);

        const reply = await waitForReply(routes[routeKey], request);
        const {status, body} = reply instanceof ErrorReply ? reply : {status: 200, body: reply};
        return reply instanceof Response ? reply : {status, bodyText: JSON.stringify(body)};
    }

    return {
        routes,

        /** Fails the unanswered requests, whose timeouts would keep Jest running. */
        closeConnections: () => rejectFunctions.forEach((reject) => reject(new Error('the server was closed'))),
        getRequests: (routeKey) => requests.filter((request) => request.routeKey === routeKey),
        uploadMultipart: ({url, ...details}) => handleRequest('POST', url, details),
        async fetch(request) {
            const text = await request.text();
            const reply = await handleRequest(request.method, request.url, {
                headers: Object.fromEntries(request.headers),
                body: text ? JSON.parse(text) : undefined,
                signal: request.signal,
            });
            return reply instanceof Response ? reply : new Response(reply.bodyText, {status: reply.status});
        },
    };
}
