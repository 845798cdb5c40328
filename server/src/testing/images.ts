/** A PNG of one dot. */
const DOT = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** Padded to `size` bytes. */
export const samplePng = (size = DOT.length) => Buffer.concat([DOT], size);

export const uploadImage = (college, id, bytes = samplePng()) =>
  college.course.send('PUT', `/course/images/${id}`, bytes, { 'content-type': 'image/png' });
