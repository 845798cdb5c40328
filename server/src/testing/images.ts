import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** A PNG of one dot. */
const DOT = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export const samplePng = () => DOT;

/** Random pixels, which no encoder can make smaller. */
export const noise = (width, height = width) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });

export const uploadImage = (college, id, bytes = samplePng()) =>
  college.course.send('PUT', `/course/images/${id}`, bytes, { 'content-type': 'image/png' });
