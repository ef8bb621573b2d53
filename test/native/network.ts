import NativeFormData from 'react-native/Libraries/Network/FormData';

/** Routes the global fetch and XMLHttpRequest to a fake server, with React Native's own FormData. */
export function installFakeNetwork(server) {
    globalThis.fetch = server.fetch;
    globalThis.FormData = NativeFormData;
    globalThis.XMLHttpRequest = class {
        upload = {};
        headers = {};

        open(_method, url) {
            this.url = url;
        }

        setRequestHeader(name, value) {
            this.headers[name] = value;
        }

        async send(body) {
            const reply = await server.uploadMultipart({url: this.url, headers: this.headers, parts: body.getParts()});
            Object.assign(this, {status: reply.status, responseText: reply.bodyText});
            this.onload();
        }
    };
}
