// The handlers log the failures that the tests inject.
jest.mock('firebase-functions/logger');
