import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Layout';
import { Checkbox } from '@/components/Toggles';
import {
  buildRoute,
  type BuiltRoute,
  formatDistance,
  getLengthM,
  type GpxContent,
  type Landmark,
  type TrackPiece,
} from '@/domain/trail';
import { useAction } from '@/lib/hooks/useAction';
import { importGpxFile } from '../importGpxFile';

interface ImportState extends GpxContent {
  selectedPieces: TrackPiece[];
  route: BuiltRoute;
}

export function RouteImporter({
  onImport,
}: {
  onImport: (route: BuiltRoute, landmarks: Landmark[]) => void;
}) {
  const [state, setState] = useState<ImportState>();
  const selection = useAction(async (content: GpxContent, selectedPieces: TrackPiece[]) => {
    if (selectedPieces.length === 0) return;
    const route = buildRoute(selectedPieces);
    setState({ ...content, selectedPieces, route });
    onImport(route, content.landmarks);
  });
  const picking = useAction(importGpxFile, (content) => {
    if (content)
      selection.run(
        content,
        [...content.pieces]
          .sort((first, second) => getLengthM(second.points) - getLengthM(first.points))
          .slice(0, 1),
      );
  });

  return (
    <>
      {state && state.pieces.length > 1 && (
        <Card gap="xs">
          <AppText variant="strong">This file has pieces that do not meet. Which is the trail?</AppText>
          {state.pieces.map((piece, index) => (
            <Checkbox
              key={index}
              label={`${piece.name}, ${formatDistance(getLengthM(piece.points))}`}
              value={state.selectedPieces.includes(piece)}
              onChange={(isChecked) =>
                selection.run(
                  state,
                  state.pieces.filter((other) =>
                    other === piece ? isChecked : state.selectedPieces.includes(other),
                  ),
                )
              }
            />
          ))}
          {state.selectedPieces.length > 1 && (
            <Banner
              tone="warning"
              message={`Joining these adds ${formatDistance(state.route.gapM)} of straight line that nobody recorded.`}
            />
          )}
        </Card>
      )}
      {state?.route.elevationsM.length === 0 && (
        <Banner
          tone="warning"
          message="This file has too few heights to find the summit, so it has been moved onto this route. Check its latitude and longitude below."
        />
      )}
      <ErrorBanner error={picking.error ?? selection.error} />
      <Button
        label="Import a GPX file"
        icon="map-marker-path"
        variant="outlined"
        isLoading={picking.isPending}
        onPress={picking.run}
      />
    </>
  );
}
