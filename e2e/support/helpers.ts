export { expect } from '@playwright/test';
export { API_URL } from '../../dev/testEnvironment';
export * from './api';
export * from './device';
export * from './mail';
export * from './network';
export * from './python';
export * from './records';
export * from './users';
