import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityScreen } from '@/features/activity/activity-screen';

export default function ActivityRoute(): ReactNode {
  const { activityId } = useLocalSearchParams<{ activityId: string }>();
  return <ActivityScreen key={activityId} activityId={activityId} />;
}
