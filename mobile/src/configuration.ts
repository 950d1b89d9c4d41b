import { z } from 'zod';

const variableSchema = z.string().min(1);

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: variableSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: variableSchema,
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email(),
});

interface Configuration {
  apiKey: string;
  projectId: string;
  supportEmail: string;
}

/** Throws an error that names each missing variable. */
export function readConfiguration(): Configuration {
  // Expo inlines a variable only where its whole name is written after `process.env`.
  const environment = environmentSchema.parse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  });
  return {
    apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    supportEmail: environment.EXPO_PUBLIC_SUPPORT_EMAIL,
  };
}
