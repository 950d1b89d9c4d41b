// The handlers log the failures that the tests inject.
jest.mock('firebase-functions/logger');

// The Admin SDK captures a stack for each request, and Jest keeps 100 frames.
Error.stackTraceLimit = 6;
