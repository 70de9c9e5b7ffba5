import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common/Label';
import { NumberField } from '@/components/common/NumberField';
import type { SceneNode } from '@/document/model';
import { space } from '@/theme';
import type { Quat, Transform, Vec3 } from '@/types/geometry';
import { anglesOfRotation, rotationFromAngles } from '@/utils/euler';
import { asVec3 } from '@/utils/math';
import { commitNode } from './sceneActions';

const AXIS_NAMES = ['X', 'Y', 'Z'];
const LARGEST = 1e6;

interface RowProps {
  label: string;
  unit?: string;
  decimals?: number;
  values: Vec3;
  onCommit: (values: Vec3) => void;
}

function VectorRow({ label, unit, decimals, values, onCommit }: RowProps): ReactElement {
  return (
    <View style={styles.vector}>
      <Label variant="label" tone="muted">
        {unit ? `${label} (${unit})` : label}
      </Label>
      <View style={styles.fields}>
        {AXIS_NAMES.map((name, axis) => (
          <NumberField
            key={name}
            label={`${label} ${name}`}
            caption={null}
            unit={name}
            value={values[axis]}
            min={-LARGEST}
            max={LARGEST}
            decimals={decimals}
            style={styles.field}
            onCommit={typed =>
              onCommit(asVec3(values.map((value, at) => (at === axis ? typed : value))))
            }
          />
        ))}
      </View>
    </View>
  );
}

/** In the parent's space. */
export function TransformFields({ node }: { node: SceneNode }): ReactElement {
  const { position, rotation, scale } = node.transform;
  // Many sets of angles make one rotation. The typed set stays for as long as it is the node's.
  const [typed, setTyped] = useState<{ rotation: Quat; angles: Vec3 } | null>(null);
  const change = (fields: Partial<Transform>) =>
    commitNode({ ...node, transform: { ...node.transform, ...fields } });
  const turn = (angles: Vec3) => {
    const turned = rotationFromAngles(angles);
    setTyped({ rotation: turned, angles });
    change({ rotation: turned });
  };
  return (
    <>
      <VectorRow
        label="Position"
        unit="m"
        values={position}
        onCommit={to => change({ position: to })}
      />
      <VectorRow
        label="Rotation"
        unit="°"
        decimals={1}
        values={typed?.rotation === rotation ? typed.angles : anglesOfRotation(rotation)}
        onCommit={turn}
      />
      <VectorRow label="Scale" values={scale} onCommit={to => change({ scale: to })} />
    </>
  );
}

const styles = StyleSheet.create({
  vector: { gap: space.xs },
  fields: { flexDirection: 'row', gap: space.sm },
  field: { flex: 1 },
});
