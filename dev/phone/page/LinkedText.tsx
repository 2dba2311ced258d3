import type { VNode } from 'preact';

const LINK = /(https?:\/\/\S*[^\s.,!?)])/;

export function LinkedText({ text }: { text: string }): VNode {
  return (
    <>
      {text.split(LINK).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <a key={index} href={part} target="_blank" rel="noreferrer">
            {part}
          </a>
        ),
      )}
    </>
  );
}
