import type { ReactNode } from 'react';
import { ContentRow } from '@/components/content/ContentRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useContentItems } from '@/hooks/useContent';

type Props = { techniqueIds: string[]; renderDetail?: (techniqueId: string) => ReactNode };

/** Omits a technique that an editor has withdrawn. */
export const TechniqueList = ({ techniqueIds, renderDetail }: Props) => {
  const content = useContentItems();
  if (!content.data) return <QueryFallback query={content} />;
  return techniqueIds.map((techniqueId) => {
    const item = content.data.find(({ id }) => id === techniqueId);
    return (
      item && (
        <ContentRow key={techniqueId} item={item}>
          {renderDetail?.(techniqueId)}
        </ContentRow>
      )
    );
  });
};
