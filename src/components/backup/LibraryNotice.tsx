import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Library } from '@/types/library';
import { formatList } from '@/utils/phrases';

interface LibraryNoticeProps extends Pick<ComponentProps<typeof Notice>, 'tone' | 'icon'> {
  /** Ends in a colon, since the names follow it. */
  title: string;
  libraries: Library[];
  explanation?: string;
}

/** Names the libraries that a statement applies to. It displays nothing when there are none. */
export function LibraryNotice({
  libraries,
  explanation,
  ...noticeProps
}: LibraryNoticeProps): ReactElement | null {
  if (libraries.length === 0) return null;
  const names = `${formatList(libraries.map((library) => library.name))}.`;
  return <Notice {...noticeProps} message={explanation === undefined ? names : `${names} ${explanation}`} />;
}
