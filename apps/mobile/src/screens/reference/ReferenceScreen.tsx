import { router } from "expo-router";
import { useDeferredValue, useState, type ReactElement } from "react";

import { Button } from "@/components/kit/Button";
import { RowGroup } from "@/components/kit/Card";
import { EmptyState } from "@/components/kit/EmptyState";
import { TextField } from "@/components/kit/Field";
import { Screen } from "@/components/kit/Screen";
import { LinkRow } from "@/components/kit/SettingRow";
import { ReviewNote } from "@/components/reference/ReviewNote";
import { SearchHit } from "@/components/reference/SearchHit";
import { articles } from "@/lib/content/articles";
import { searchArticles } from "@/lib/content/search";
import { useWording } from "@/lib/i18n/useWording";

function read(id: string): void {
  router.push({ pathname: "/reference/[id]", params: { id } });
}

export function ReferenceScreen(): ReactElement {
  const { t, language } = useWording();
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed).trim();
  const results = query ? searchArticles(query, language) : null;

  return (
    <Screen pushed title={t("reference.title")} subtitle={t("reference.subtitle")}>
      <TextField
        label={t("reference.search")}
        placeholder={t("reference.example")}
        inputMode="search"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      {results?.map((result) => (
        <SearchHit
          key={result.article.id}
          result={result}
          onPress={() => read(result.article.id)}
        />
      )) ?? (
        <RowGroup>
          {articles().map(({ id, title }) => (
            <LinkRow key={id} label={title[language]} onPress={() => read(id)} />
          ))}
        </RowGroup>
      )}
      {results?.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t("reference.nothingTitle")}
          caption={t("reference.nothingText")}
        >
          <Button look="soft" label={t("reference.showAll")} onPress={() => setTyped("")} />
        </EmptyState>
      )}
      <ReviewNote />
    </Screen>
  );
}
