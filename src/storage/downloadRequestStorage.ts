import { createRecordList } from "./recordList";
import { downloadRequestSchema } from "./recordSchemas";
import { storageKeys } from "./storageKeys";

export const downloadRequestList = createRecordList(
  storageKeys.downloadRequests,
  downloadRequestSchema,
);
