import { readdirSync } from 'node:fs';
import { join } from 'node:path';

export const serverPhotoCount = ({ dataDir }) =>
  readdirSync(join(dataDir, 'photos'), { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile()
  ).length;
