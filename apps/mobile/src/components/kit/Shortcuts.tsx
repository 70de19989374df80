import { router, type Href } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "./Button";
import type { IconName } from "./Icon";
import { Row } from "./Stack";

/** A line of quiet buttons that lead to other screens. */
export function Shortcuts({
  links,
}: {
  links: readonly { icon: IconName; label: string; href: Href }[];
}): ReactElement {
  return (
    <Row wrap>
      {links.map(({ href, ...link }) => (
        <Button key={link.label} {...link} grow look="outline" onPress={() => router.push(href)} />
      ))}
    </Row>
  );
}
