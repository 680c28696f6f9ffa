import { z } from 'zod';
import { databaseUrlSchema, settingsSchema } from '../../server/settings';

const { PORT } = settingsSchema.shape;
export const devSettingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default('postgres://postgres:postgres@localhost:5432/najimi_dev'),
  PORT,
  APP_PORT: PORT.default(8081),
  LAN_ADDRESS: z.ipv4('must be an IPv4 address of this computer').optional(),
});
