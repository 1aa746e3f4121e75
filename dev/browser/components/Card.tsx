import type { ReactNode } from 'react';

export const Card = (props: { title: string; hint?: string; children: ReactNode }) => (
  <section className="card" aria-label={props.title}>
    <header>
      <h3>{props.title}</h3>
      <small>{props.hint}</small>
    </header>
    <div>{props.children}</div>
  </section>
);
