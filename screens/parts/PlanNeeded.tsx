import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function PlanNeeded({ hint }: { hint: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState icon="document-text-outline" title="Make your plan first" hint={hint}>
      <Button label="Make your plan" onPress={() => navigation.navigate('Plan')} />
    </EmptyState>
  );
}
