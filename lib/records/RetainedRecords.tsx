import { useState, type ReactElement, type ReactNode } from 'react';

import { RetainedRecordsContext, useRecords } from './useRecords';

interface RetainedRecordsProps {
  isRetained: boolean;
  children: ReactNode;
}

/** While `isRetained`, `children` keep their last records, so a write does not render them. */
export function RetainedRecords({ isRetained, children }: RetainedRecordsProps): ReactElement {
  const latestRecords = useRecords();
  const [records, setRecords] = useState(latestRecords);
  if (!isRetained && records !== latestRecords) setRecords(latestRecords);

  return <RetainedRecordsContext value={records}>{children}</RetainedRecordsContext>;
}
