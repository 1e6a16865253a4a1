import { RecordStore } from '@/lib/db/recordStore';

export function failNextSave() {
  jest.spyOn(RecordStore.prototype, 'saveRecords').mockRejectedValueOnce(new Error('Disk full'));
}
