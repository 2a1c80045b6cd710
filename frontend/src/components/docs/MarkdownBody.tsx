import { isSafeLink } from '@cockpit/core/rules/docs';
import { useMemo, type ReactElement } from 'react';
import { Linking, Platform, StyleSheet, Text as NativeText } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';
import { Notice, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { showSnack } from '@/store/snackbar';
import { colors, radius, space, typography } from '@/theme';
import { PlainBody } from './PlainBody';

// Parsing is quick for any text, but each token becomes a view, and each level of nesting a deeper call.
const MOST_TOKENS = 10_000;
const DEEPEST_LEVEL = 20;

interface Token {
  level: number;
  children: Token[] | null;
}

const parser = MarkdownIt({ linkify: true });
// A link that fails this stays as the text that was typed.
parser.validateLink = isSafeLink;

function isQuickToDraw(body: string): boolean {
  const blocks: Token[] = parser.parse(body, {});
  const tokens = blocks.flatMap((block) => [block, ...(block.children ?? [])]);
  return tokens.length <= MOST_TOKENS && tokens.every(({ level }) => level <= DEEPEST_LEVEL);
}

function openLink(url: string): void {
  Linking.openURL(url).catch(() => showSnack({ message: t('docs.linkFailed'), isProblem: true }));
}

/** A browser gets a real anchor, which answers to Enter and can be copied. */
function leadingTo(href: string): object | null {
  if (!isSafeLink(href)) return null;
  return Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => openLink(href) };
}

const link: RenderRules['link'] = ({ key, attributes }, children) => (
  <NativeText key={key} role="link" {...leadingTo(attributes.href)}>
    {children}
  </NativeText>
);

const rules: RenderRules = {
  link,
  blocklink: link,
  image: ({ key, content, attributes }) => (
    <Text key={key} variant="large" color="muted">
      {t('docs.imageNotShown', { name: content || attributes.src })}
    </Text>
  ),
  textgroup: ({ key }, children) => (
    <NativeText key={key} selectable style={styles.textgroup}>
      {children}
    </NativeText>
  ),
};

export function MarkdownBody({ body }: { body: string }): ReactElement {
  return useMemo(() => isQuickToDraw(body), [body]) ? (
    <Markdown markdownit={parser} rules={rules} style={styles}>
      {body}
    </Markdown>
  ) : (
    <>
      <Notice text={t('docs.tooComplex')} />
      <PlainBody body={body} />
    </>
  );
}

const heading = { color: colors.white, marginTop: space.md, marginBottom: space.xs };
const code = {
  fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
  fontSize: typography.body.fontSize,
  backgroundColor: colors.field,
  borderWidth: 0,
};
const codeBlock = { ...code, marginVertical: space.xs, borderRadius: radius.control };
const { fontFamily, fontWeight } = typography.row;

const styles = StyleSheet.create({
  body: { ...typography.large, color: colors.body },
  textgroup: { flexShrink: 1, maxWidth: '100%' },
  paragraph: { marginTop: space.xs, marginBottom: space.sm },
  heading1: { ...typography.heading, ...heading },
  heading2: { ...typography.title, ...heading },
  heading3: { ...typography.row, ...heading },
  heading4: { ...typography.label, ...heading },
  heading5: { ...typography.label, ...heading },
  heading6: { ...typography.label, ...heading },
  strong: { fontFamily, fontWeight, color: colors.white },
  link: { color: colors.violet },
  hr: { backgroundColor: colors.border, marginVertical: space.md },
  blockquote: { backgroundColor: colors.track, borderColor: colors.borderStrong },
  code_inline: { ...code, padding: 0 },
  code_block: codeBlock,
  fence: codeBlock,
  table: { borderColor: colors.border, marginVertical: space.sm },
  tr: { borderColor: colors.border },
});
