/** The real backend on the fixture pack, which is started once for all of Jest. */
export const request = (path: string, init?: RequestInit) => fetch(process.env.TEST_BACKEND + path, init);

export const get = async (path: string) => (await request(path)).json();

export function formOf(image, fields = {}) {
  const body = new FormData();
  if (image) body.append('image', new Blob([image], { type: 'image/jpeg' }), 'photo.jpg');
  for (const [name, value] of Object.entries(fields))
    body.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  return body;
}
