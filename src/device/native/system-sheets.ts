import { createSystemSheets } from '../system-sheets';

export const systemSheets = createSystemSheets();
