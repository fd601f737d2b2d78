import type { Expression } from '@money-quests/rules/curriculum';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { useAnimatedNumber } from '@/ui/motion';
import { PAINT } from '@/ui/tokens';
import { LearnerPortrait } from '../learner-portrait';
import { SceneText, Sprite, useSceneScale } from '../scaled-scene';
import { SMILEY } from './machine-art';

const PORTRAIT_SIZE = 44;

interface SmileCounterProps {
  name: string;
  smileCount: number;
  expression: Expression;
  portraitX: number;
  labelX: number;
}

export function SmileCounter({
  name,
  smileCount,
  expression,
  portraitX,
  labelX,
}: SmileCounterProps): ReactNode {
  const scale = useSceneScale();
  const animatedCount = Math.round(useAnimatedNumber(smileCount));
  return (
    <>
      <Sprite x={portraitX} y={4} width={PORTRAIT_SIZE} height={PORTRAIT_SIZE}>
        <Appear key={expression} effect="pop">
          <LearnerPortrait expression={expression} size={PORTRAIT_SIZE * scale} />
        </Appear>
      </Sprite>
      <Sprite x={labelX} y={6} width={66} height={16}>
        <SceneText fontSize={11} color={PAINT.cream}>
          {name}
        </SceneText>
      </Sprite>
      {smileCount > 0 && (
        <>
          <Sprite x={labelX + 9} y={25} width={16} height={16} drawing={SMILEY} />
          <Sprite x={labelX + 25} y={22} width={36} height={22}>
            <SceneText fontSize={17} color={PAINT.cream}>
              {animatedCount}
            </SceneText>
          </Sprite>
        </>
      )}
    </>
  );
}
