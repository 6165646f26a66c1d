export const spacing = {tight: 4, small: 8, gap: 12, gutter: 16, section: 24};

export const radius = {control: 10, card: 12, header: 18, sheet: 20, pill: 999};

export const sizes = {touchTarget: 44, input: 48, button: 50, icon: 20};
