import {
  Anchor,
  type AnchorProps,
  Button,
  type ButtonProps,
} from '@mantine/core';
import { createLink } from '@tanstack/react-router';
import type { ComponentProps } from 'react';

type AnchorOf<Props> = Props & Omit<ComponentProps<'a'>, keyof Props>;

/** A button that leads to one of the console's addresses. */
export const LinkButton = createLink((props: AnchorOf<ButtonProps>) => (
  <Button component="a" {...props} />
));

/** The same, as words in a sentence or a cell. */
export const TextLink = createLink((props: AnchorOf<AnchorProps>) => (
  <Anchor {...props} />
));
