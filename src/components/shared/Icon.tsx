import Ionicons from '@expo/vector-icons/Ionicons';
import { type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { type Colors, useColors } from '../../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
    name: IconName;
    size?: number;
    tone?: keyof Colors;
}

/** Decoration only: the control around it carries the name. The box holds its place until the font loads. */
export function Icon({ name, size = 22, tone = 'text' }: Props): ReactElement {
    const colors = useColors();
    return (
        <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
            <Ionicons name={name} size={size} color={colors[tone]} />
        </View>
    );
}
