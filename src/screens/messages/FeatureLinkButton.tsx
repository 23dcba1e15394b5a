import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import {
  createNavigationAction,
  destinations,
  type FeatureId,
} from '../../navigation/destinations';
import { useFeatureLinkLabel } from './useFeatureLinkLabel';

export function FeatureLinkButton({ featureId }: { featureId: FeatureId }): ReactElement {
  const navigation = useNavigation();
  const label = useFeatureLinkLabel(featureId);
  return (
    <Button
      label={label}
      onPress={() => navigation.dispatch(createNavigationAction(destinations[featureId]))}
    />
  );
}
