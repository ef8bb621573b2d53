function isContainer(value) {
  return typeof value === 'object' && value !== null && !Buffer.isBuffer(value);
}

/** Lists every value that is nested in `container`, with its path of keys. */
export function listValues(container, parentPath = []) {
  return Object.entries(container).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...(isContainer(value) ? listValues(value, path) : [])];
  });
}

/** Returns a copy of `container` that has `newValue` at the path. */
export function replaceValue(container, [key, ...childPath], newValue) {
  const value = childPath.length > 0 ? replaceValue(container[key] ?? {}, childPath, newValue) : newValue;
  return Array.isArray(container) ? container.with(key, value) : { ...container, [key]: value };
}

function encodeText(value) {
  return (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();
}

function getDefinedEntries(values = {}) {
  return Object.entries(values).filter(([, value]) => value !== undefined);
}

export function sendRequest(client, route, { params, query, body, file }) {
  const path = route.path.replaceAll(/:(\w+)/g, (_match, name) => encodeURIComponent(encodeText(params[name])));
  const queryEntries = getDefinedEntries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => [name, encodeText(value)]),
  );
  const request = client[route.method](`${path}?${new URLSearchParams(queryEntries)}`);

  if (!route.multipart) {
    return body === undefined ? request : request.type('json').send(JSON.stringify(body));
  }
  getDefinedEntries(body).forEach(([name, value]) => request.field(name, encodeText(value)));
  return file ? request.attach(route.multipart.fieldName, file, 'part') : request;
}
