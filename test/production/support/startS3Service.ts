import { startHttpService } from './startHttpService';

export function respondS3Error(status, code) {
  return (_request, response) =>
    response
      .writeHead(status, { 'content-type': 'application/xml' })
      .end(`<Error><Code>${code}</Code><Message>${code}</Message></Error>`);
}

/** PUT, GET and DELETE of objects, without checking signatures. */
export function startS3Service() {
  const objects = new Map();
  return startHttpService((request, response) => {
    const { method, path, body } = request;
    if (method === 'PUT') {
      objects.set(path, body);
      response.end();
    } else if (method === 'DELETE') {
      objects.delete(path);
      response.writeHead(204).end();
    } else if (objects.has(path)) {
      response.end(objects.get(path));
    } else {
      respondS3Error(404, 'NoSuchKey')(request, response);
    }
  });
}
