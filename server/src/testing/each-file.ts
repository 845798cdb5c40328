import { afterAll } from 'vitest';
import { dropSpareDatabases } from './database';

afterAll(dropSpareDatabases);
