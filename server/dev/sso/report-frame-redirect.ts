import type { RequestHandler } from 'express';

/**
 * A web view reports the callback's redirect to `paraph://`, but a frame cannot. For the preview's frame, this
 * calls the real route and responds with a page that posts the redirect's URL to the parent window.
 */
export const reportFrameRedirect: RequestHandler = async (request, response, next) => {
  if (request.get('Sec-Fetch-Dest') !== 'iframe') {
    next();
    return;
  }
  const { localAddress, localFamily, localPort } = request.socket;
  const hostname = localFamily === 'IPv6' ? `[${localAddress}]` : localAddress;
  const { headers } = await fetch(`http://${hostname}:${localPort}${request.originalUrl}`, { redirect: 'manual' });
  response.send(`<script>parent.postMessage(${JSON.stringify(headers.get('Location'))}, '*')</script>`);
};
