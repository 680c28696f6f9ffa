import Constants from 'expo-constants';
import { z } from 'zod';

/** What `app.config.ts` took from the environment when the app was built. */
export const config = z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra);
