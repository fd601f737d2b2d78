import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { createDeferredComponent } from '@/deferred/deferred-component';

const ActivityScreen = createDeferredComponent('ActivityScreen');

export default function ActivityRoute(): ReactNode {
  const { activityId } = useLocalSearchParams<{ activityId: string }>();
  return <ActivityScreen key={activityId} activityId={activityId} />;
}
