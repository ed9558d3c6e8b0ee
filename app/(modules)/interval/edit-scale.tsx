import type { ReactNode } from 'react';
import { ScaleSources } from '@/src/components/scale/ScaleSources';
import { SelectedDegree } from '@/src/components/scale/SelectedDegree';
import { Sheet } from '@/src/components/ui/Sheet';

/** In a narrow window, what a wide one has in its panel. */
export default function EditScaleSheet(): ReactNode {
  return (
    <Sheet title="Edit scale">
      <ScaleSources />
      <SelectedDegree />
    </Sheet>
  );
}
